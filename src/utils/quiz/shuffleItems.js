/** Returns a uniformly shuffled copy (Fisher–Yates). getRandomNumber returns a value in [0, 1). */
export function shuffleItems(items, getRandomNumber) {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    const item = shuffledItems[index];
    shuffledItems[index] = shuffledItems[swapIndex];
    shuffledItems[swapIndex] = item;
  }
  return shuffledItems;
}
