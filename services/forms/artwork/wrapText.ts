/** Splits text into at most maxLineCount lines of similar length, at spaces where that keeps them even. */
export function wrapText(text: string, targetLineLength: number, maxLineCount: number): string[] {
  const characters = [...text.normalize('NFC').replace(/\s+/g, ' ').trim()];
  const lineCount = Math.min(maxLineCount, Math.ceil(characters.length / targetLineLength));
  if (lineCount <= 1) return [characters.join('')];

  const evenIndex = Math.ceil(characters.length / lineCount);
  const getDistance = (index: number): number => Math.abs(index - evenIndex);
  const [breakIndex = evenIndex] = [
    characters.lastIndexOf(' ', evenIndex),
    characters.indexOf(' ', evenIndex),
  ]
    .filter((index) => index > 0 && getDistance(index) <= evenIndex / 2)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return [
    characters.slice(0, breakIndex).join(''),
    ...wrapText(characters.slice(breakIndex).join(''), targetLineLength, lineCount - 1),
  ];
}
