export interface SolarTerm {
  readonly kanji: string;
  readonly romaji: string;
  readonly name: string;
}

/** The 24 solar terms, by `floor(solar longitude / 15)`: 0 is the spring equinox. `name` is model-written. */
export const SOLAR_TERMS: readonly SolarTerm[] = [
  { kanji: "春分", romaji: "Shunbun", name: "Spring equinox" },
  { kanji: "清明", romaji: "Seimei", name: "Clear and bright" },
  { kanji: "穀雨", romaji: "Kokuu", name: "Rain for the grain" },
  { kanji: "立夏", romaji: "Rikka", name: "Start of summer" },
  { kanji: "小満", romaji: "Shōman", name: "All things fill out" },
  { kanji: "芒種", romaji: "Bōshu", name: "Time to sow" },
  { kanji: "夏至", romaji: "Geshi", name: "Summer solstice" },
  { kanji: "小暑", romaji: "Shōsho", name: "Rising heat" },
  { kanji: "大暑", romaji: "Taisho", name: "Height of the heat" },
  { kanji: "立秋", romaji: "Risshū", name: "Start of autumn" },
  { kanji: "処暑", romaji: "Shosho", name: "The heat eases" },
  { kanji: "白露", romaji: "Hakuro", name: "White dew" },
  { kanji: "秋分", romaji: "Shūbun", name: "Autumn equinox" },
  { kanji: "寒露", romaji: "Kanro", name: "Cold dew" },
  { kanji: "霜降", romaji: "Sōkō", name: "Frost settles" },
  { kanji: "立冬", romaji: "Rittō", name: "Start of winter" },
  { kanji: "小雪", romaji: "Shōsetsu", name: "Light snow" },
  { kanji: "大雪", romaji: "Taisetsu", name: "Deep snow" },
  { kanji: "冬至", romaji: "Tōji", name: "Winter solstice" },
  { kanji: "小寒", romaji: "Shōkan", name: "Gathering cold" },
  { kanji: "大寒", romaji: "Daikan", name: "Depth of the cold" },
  { kanji: "立春", romaji: "Risshun", name: "Start of spring" },
  { kanji: "雨水", romaji: "Usui", name: "Snow turns to rain" },
  { kanji: "啓蟄", romaji: "Keichitsu", name: "Insects wake" },
];
