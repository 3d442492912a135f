const TOAST_DURATION_MS = 3500;

let timerId;

export const fakeToast = {
  showMessage(message) {
    const element = document.getElementById('toast');
    element.textContent = message;
    clearTimeout(timerId);
    timerId = setTimeout(() => element.replaceChildren(), TOAST_DURATION_MS);
  },
};
