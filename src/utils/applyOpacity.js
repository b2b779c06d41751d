/** hexColor is "#RRGGBB", and opacity runs from 0 to 1. */
export function applyOpacity(hexColor, opacity) {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
