import { respellForSpeech } from '../../../src/utils/speech/respellForSpeech.js';

test.each([
  ['Þórr', 'Thor'],
  ['Óðinn’s', 'Odin’s'],
  ['Heimdallr', 'Heimdal'],
  ['Mjölnir', 'Myolnir'],
  ['Jörmungandr', 'Yormungand'],
  ['Bjarni', 'Byarni'],
  ['Hrungnir', 'Rungnir'],
  ['Gunnarr', 'Gunnar'],
])('speaks %s as %s', (text, expected) => {
  expect(respellForSpeech(text)).toBe(expected);
});

test('leaves English words unchanged', () => {
  const text = 'Never judge the hall; a constructor shall enjoy it.';

  expect(respellForSpeech(text)).toBe(text);
});
