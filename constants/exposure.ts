/** The exposure bias ranges from −MAX_EXPOSURE_EV to MAX_EXPOSURE_EV. */
export const MAX_EXPOSURE_EV = 2;
