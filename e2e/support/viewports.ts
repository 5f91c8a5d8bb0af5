/** The app's window is 390 × 844 on `desktop`, and fills the other two. */
export const VIEWPORTS = {
  desktop: { width: 1100, height: 900 },
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
};
