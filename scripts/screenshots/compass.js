import { pressButton, pressControl, scrollPage, waitForText } from '../browser/pageActions.js';

function defineWayfinderScene(scenario, expectedText) {
  return {
    parameters: { scenario },
    async run(page, capture) {
      await pressButton(page, 'Wayfinder');
      await waitForText(page, expectedText);
      await capture(`wayfinder-${scenario}`);
    },
  };
}

export const scenes = [
  {
    async run(page, capture) {
      await pressButton(page, 'Rune Compass');
      await capture('ready');
      await pressButton(page, 'Past readings');
      await capture('history-empty');
      await pressButton(page, 'Go to the compass');
      await pressButton(page, 'Spin');
      await waitForText(page, 'Spin again');
      await capture('reading');
      await pressControl(page, 'radio', 'Three runes');
      await capture('cast-ready');
      await pressButton(page, 'Cast');
      await waitForText(page, 'Cast again');
      await capture('cast');
      await scrollPage(page, 700);
      await capture('cast-readings');
    },
  },
  {
    parameters: { sample: 'compass' },
    async run(page, capture) {
      await pressButton(page, 'Wayfinder');
      await waitForText(page, 'From magnetic north');
      await capture('wayfinder');
      await pressButton(page, 'Back');
      await pressButton(page, 'Rune Compass');
      await pressButton(page, 'Past readings');
      await capture('history');
      await pressButton(page, /^Raidho/);
      await capture('saved-spin');
      await pressButton(page, 'Back');
      await pressButton(page, /^Three-rune cast/);
      await capture('saved-cast');
    },
  },
  defineWayfinderScene('noSensor', 'Compass sensor unavailable'),
  defineWayfinderScene('uncalibrated', 'The compass needs calibrating'),
];
