/** One plant for each solar term, by solar term index: 0 is the spring equinox. */
export const SEASONAL_FLOWERS = [
  { id: "cherry", name: "Cherry blossom", japaneseName: "桜" },
  { id: "violet", name: "Violet", japaneseName: "菫" },
  { id: "wisteria", name: "Wisteria", japaneseName: "藤" },
  { id: "iris", name: "Rabbit-ear iris", japaneseName: "杜若" },
  { id: "safflower", name: "Safflower", japaneseName: "紅花" },
  { id: "hydrangea", name: "Hydrangea", japaneseName: "紫陽花" },
  { id: "lily", name: "Bamboo lily", japaneseName: "笹百合" },
  { id: "lotus", name: "Lotus", japaneseName: "蓮" },
  { id: "sunflower", name: "Sunflower", japaneseName: "向日葵" },
  { id: "morning-glory", name: "Morning glory", japaneseName: "朝顔" },
  { id: "balloon-flower", name: "Balloon flower", japaneseName: "桔梗" },
  { id: "cosmos", name: "Cosmos", japaneseName: "秋桜" },
  { id: "spider-lily", name: "Red spider lily", japaneseName: "彼岸花" },
  { id: "chrysanthemum", name: "Chrysanthemum", japaneseName: "菊" },
  { id: "gentian", name: "Gentian", japaneseName: "竜胆" },
  { id: "leopard-plant", name: "Leopard plant", japaneseName: "石蕗" },
  { id: "maple", name: "Japanese maple", japaneseName: "紅葉" },
  { id: "nandina", name: "Heavenly bamboo", japaneseName: "南天" },
  { id: "narcissus", name: "Narcissus", japaneseName: "水仙" },
  { id: "wintersweet", name: "Wintersweet", japaneseName: "蝋梅" },
  { id: "camellia", name: "Camellia", japaneseName: "椿" },
  { id: "plum", name: "Plum blossom", japaneseName: "梅" },
  { id: "willow", name: "Pussy willow", japaneseName: "猫柳" },
  { id: "field-mustard", name: "Field mustard", japaneseName: "菜の花" },
] as const;

/** The flower of every fulfillment on the free tier. */
export const DEFAULT_FLOWER = { id: "daisy", name: "Daisy", japaneseName: "雛菊" } as const;

export type FlowerId = (typeof SEASONAL_FLOWERS)[number]["id"] | typeof DEFAULT_FLOWER.id;

export interface Flower {
  readonly id: FlowerId;
  readonly name: string;
  readonly japaneseName: string;
}
