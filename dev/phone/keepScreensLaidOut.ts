/**
 * In a browser the navigators collapse a covered screen. Its list then finds that every row is 0
 * high, and mounts them all. A phone keeps the screen's layout, and so does this.
 */
export const keepScreensLaidOut = () => {
  const style = document.createElement('style');
  style.textContent = `:is([hidden], [aria-hidden='true'])[style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
};
