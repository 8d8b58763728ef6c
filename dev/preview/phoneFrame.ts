const MAX_PHONE_WIDTH = 500;

/** Returns whether the page is a window of its own that is wider than a phone. */
export function isWideWindow(): boolean {
  return window.top === window && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Shows this page again inside a frame of a phone's size, which sheets and dialogs stay within. */
export function showPhoneFrame(): void {
  const frame = Object.assign(document.createElement('iframe'), {
    src: location.href,
    title: 'Ledgerwren',
  });
  frame.style.cssText = `width: 390px; height: min(844px, 100vh - 32px); border: none;
    border-radius: 28px; box-shadow: 0 8px 40px #0003`;
  document.body.style.cssText = 'display: grid; place-items: center; background: #dfe2e7';
  document.body.replaceChildren(frame);
}
