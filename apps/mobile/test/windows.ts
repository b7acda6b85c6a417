// Windows that the app runs in, and what the system's bars and cut-outs take of each.
export const PHONE = { width: 390, height: 844 };
export const PHONE_ON_ITS_SIDE = { width: 844, height: 390 };
export const TABLET = { width: 1180, height: 820 };

const INSETS = {
  [PHONE.width]: { top: 47, bottom: 34, left: 0, right: 0 },
  [PHONE_ON_ITS_SIDE.width]: { top: 0, bottom: 21, left: 47, right: 48 },
  [TABLET.width]: { top: 24, bottom: 60, left: 10, right: 12 },
};

export const insetsOf = ({ width }) => INSETS[width];
