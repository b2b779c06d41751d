// Wider than the tablet size that the screenshots use.
const MIN_DESKTOP_WIDTH = 900;

export function isDesktopWindow() {
  return window.innerWidth >= MIN_DESKTOP_WIDTH;
}

/** Loads the app again in a phone-sized iframe, so that modals and window dimensions match a phone too. */
export function PhoneFrame() {
  return (
    <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: '#3C4046' }}>
      <iframe
        title="Runestead"
        src={window.location.href}
        style={{ width: 390, height: 'min(844px, 96vh)', border: 0, borderRadius: 28 }}
      />
    </div>
  );
}
