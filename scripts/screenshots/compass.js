import { pressButton, pressControl, scrollPage, waitForText } from '../browser/pageActions.js';

function defineWayfinderScene(scenario, expectedText) {
  return {
    parameters: { scenario },
    async run(page, captureState) {
      await pressButton(page, 'Wayfinder');
      await waitForText(page, expectedText);
      await captureState(`wayfinder-${scenario}`);
    },
  };
}

export const scenes = [
  {
    async run(page, captureState) {
      await pressButton(page, 'Rune Compass');
      await captureState('ready');
      await pressButton(page, 'Past readings');
      await captureState('history-empty');
      await pressButton(page, 'Go to the compass');
      await pressButton(page, 'Spin');
      await waitForText(page, 'Spin again');
      await captureState('reading');
      await pressControl(page, 'radio', 'Three runes');
      await captureState('cast-ready');
      await pressButton(page, 'Cast');
      await waitForText(page, 'Cast again');
      await captureState('cast');
      await scrollPage(page, 700);
      await captureState('cast-readings');
    },
  },
  {
    parameters: { sample: 'compass' },
    async run(page, captureState) {
      await pressButton(page, 'Wayfinder');
      await waitForText(page, 'From magnetic north');
      await captureState('wayfinder');
      await pressButton(page, 'Back');
      await pressButton(page, 'Rune Compass');
      await pressButton(page, 'Past readings');
      await captureState('history');
      await pressButton(page, /^Raidho/);
      await captureState('saved-spin');
      await pressButton(page, 'Back');
      await pressButton(page, /^Three-rune cast/);
      await captureState('saved-cast');
    },
  },
  defineWayfinderScene('noSensor', 'Compass sensor unavailable'),
  defineWayfinderScene('uncalibrated', 'The compass needs calibrating'),
];
