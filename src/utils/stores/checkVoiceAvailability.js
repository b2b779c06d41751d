import {
  VOICE_LISTING_ATTEMPT_COUNT,
  VOICE_LISTING_RETRY_DELAY_MS,
  VOICE_LISTING_TIMEOUT_MS,
} from '../../constants/speech.js';

async function pollVoices(speech) {
  for (let attemptIndex = 0; attemptIndex < VOICE_LISTING_ATTEMPT_COUNT; attemptIndex += 1) {
    // Android rejects the listing while its engine starts, which is the same as an empty one.
    const voices = await speech.listVoices().catch(() => []);
    if (voices.length > 0) {
      return true;
    }
    await new Promise((resolve) => setTimeout(resolve, VOICE_LISTING_RETRY_DELAY_MS));
  }
  return false;
}

/** Resolves to whether the device has a voice, within VOICE_LISTING_TIMEOUT_MS. */
export async function checkVoiceAvailability(speech) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve(false), VOICE_LISTING_TIMEOUT_MS);
  });
  const hasVoice = await Promise.race([pollVoices(speech), timeout]);
  clearTimeout(timeoutId);
  return hasVoice;
}
