// Each exported function runs in the page, and returns a description of every violation that is on screen.

export function findControlViolations() {
  const MIN_TARGET_SIZE = 43.5;
  const selector =
    'input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox]';
  const controls = [...document.querySelectorAll(selector)]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    )
    .map((element) => ({
      element,
      label: element.ariaLabel,
      box: element.getBoundingClientRect(),
    }));
  const isInSevenColumnGrid = ({ box }) =>
    controls.filter((other) => Math.abs(other.box.width - box.width) < 1).length >= 7 &&
    box.width * 9 > innerWidth - 40;

  return controls.flatMap((control) => {
    const { element, label, box } = control;
    const violations = [];
    if (!label) {
      violations.push(`control has no label: ${element.outerHTML.slice(0, 80)}`);
    }
    if (Math.min(box.width, box.height) < MIN_TARGET_SIZE && !isInSevenColumnGrid(control)) {
      violations.push(`"${label}" measures ${Math.round(box.width)}×${Math.round(box.height)}`);
    }
    if (['radio', 'switch', 'checkbox'].includes(element.role) && element.ariaChecked === null) {
      violations.push(`"${label}" has no checked state`);
    }
    return violations;
  });
}

export function findContrastViolations() {
  const MIN_CONTRAST_RATIO = 4.5;
  const parseColor = (color) => color.match(/[\d.]+/g).map(Number);

  function blendColors([red, green, blue, alpha = 1], background) {
    return [red, green, blue].map(
      (channel, index) => channel * alpha + background[index] * (1 - alpha),
    );
  }

  function getBackground(element) {
    return element
      ? blendColors(
          parseColor(getComputedStyle(element).backgroundColor),
          getBackground(element.parentElement),
        )
      : [255, 255, 255];
  }

  function getLuminance(color) {
    const [red, green, blue] = color
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  return [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
    .filter(
      (element) =>
        element.textContent.trim() && !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    )
    .flatMap((element) => {
      const background = getBackground(element);
      const foreground = blendColors(parseColor(getComputedStyle(element).color), background);
      const [darker, lighter] = [getLuminance(background), getLuminance(foreground)].sort(
        (first, second) => first - second,
      );
      const ratio = (lighter + 0.05) / (darker + 0.05);
      return ratio < MIN_CONTRAST_RATIO
        ? [`"${element.textContent.slice(0, 30)}" has contrast ${ratio.toFixed(2)}`]
        : [];
    });
}

export function findClippingViolations() {
  const TOLERANCE = 2;

  function isInHorizontalScroller(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  return [...document.querySelectorAll('div[dir=auto], h1[dir=auto]')]
    .filter((element) => element.textContent.trim() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const box = element.getBoundingClientRect();
      const controlBox =
        element.closest('button, [role=radio], [role=tab]')?.getBoundingClientRect() ?? box;
      const isOutsideViewport =
        (box.left < -TOLERANCE || box.right > innerWidth + TOLERANCE) &&
        !isInHorizontalScroller(element);
      const isOutsideControl =
        box.right > controlBox.right + TOLERANCE || box.bottom > controlBox.bottom + TOLERANCE;
      return isOutsideViewport || isOutsideControl;
    })
    .map((element) => `"${element.textContent.slice(0, 30)}" is clipped`);
}
