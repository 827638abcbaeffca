import y2020 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2020.js";
import y2021 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2021.js";
import y2022 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2022.js";
import y2023 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2023.js";
import y2024 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2024.js";
import y2025 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2025.js";
import y2026 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2026.js";
import y2027 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2027.js";
import y2028 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2028.js";
import y2029 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2029.js";
import y2030 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2030.js";
import y2031 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2031.js";
import y2032 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2032.js";
import y2033 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2033.js";
import y2034 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2034.js";
import y2035 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2035.js";
import y2036 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2036.js";
import y2037 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2037.js";
import y2038 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2038.js";
import y2039 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2039.js";
import y2040 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2040.js";
import y2041 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2041.js";
import y2042 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2042.js";
import y2043 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2043.js";
import y2044 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2044.js";
import y2045 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2045.js";
import y2046 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2046.js";
import y2047 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2047.js";
import y2048 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2048.js";
import y2049 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2049.js";
import y2050 from "@holiday-jp/holiday_jp/lib/holidays_every_year/2050.js";

// A file a year, each loaded when first needed: the package's index loads every year since 1970.
const YEARS = {
  2020: () => y2020,
  2021: () => y2021,
  2022: () => y2022,
  2023: () => y2023,
  2024: () => y2024,
  2025: () => y2025,
  2026: () => y2026,
  2027: () => y2027,
  2028: () => y2028,
  2029: () => y2029,
  2030: () => y2030,
  2031: () => y2031,
  2032: () => y2032,
  2033: () => y2033,
  2034: () => y2034,
  2035: () => y2035,
  2036: () => y2036,
  2037: () => y2037,
  2038: () => y2038,
  2039: () => y2039,
  2040: () => y2040,
  2041: () => y2041,
  2042: () => y2042,
  2043: () => y2043,
  2044: () => y2044,
  2045: () => y2045,
  2046: () => y2046,
  2047: () => y2047,
  2048: () => y2048,
  2049: () => y2049,
  2050: () => y2050,
};

export function holidayName(date, language) {
  const holiday = YEARS[date.slice(0, 4)]?.()[date];
  // A substitute day is listed under the holiday that it stands in for: "春分の日 振替休日".
  return language === "ja" ? holiday?.name.split(" ").at(-1) : holiday?.name_en;
}
