// Hermes has no `Intl.Locale` week information. These regions are from Unicode CLDR.
const SUNDAY_REGIONS =
  "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW".split(
    " ",
  );
const FRIDAY_REGIONS = ["MV"];
const SATURDAY_REGIONS = "AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY".split(" ");

/** Returns the first day of the week in a region. 0 is Sunday. */
export function getFirstWeekday(regionCode: string): number {
  if (SUNDAY_REGIONS.includes(regionCode)) {
    return 0;
  }
  if (FRIDAY_REGIONS.includes(regionCode)) {
    return 5;
  }
  return SATURDAY_REGIONS.includes(regionCode) ? 6 : 1;
}
