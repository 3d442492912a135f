const BANNER_DURATION_MS = 6000;

const BANNER_STYLE = `
  position: fixed; left: 8px; right: 8px; z-index: 10001; max-width: 420px;
  margin: auto; padding: 12px 16px; border-radius: 18px; cursor: pointer;
  background: #31353cf5; color: white; box-shadow: 0 6px 24px #0005;
  font: 15px/20px system-ui, sans-serif; overflow-wrap: anywhere; top: 52px;
`;

/** Draws what the phone's system would show over the app, until it is tapped. */
export function showSystemBanner({testId, title, body, onPress}) {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('div');
  banner.id = 'system-banner';
  banner.role = 'button';
  banner.dataset.testid = testId;
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, document.createElement('br'), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });

  document.getElementById(banner.id)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
