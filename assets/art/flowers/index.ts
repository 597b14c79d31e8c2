import type { FlowerId } from "@/data/flowers";

import balloonFlower from "./balloon-flower.webp";
import camellia from "./camellia.webp";
import cherry from "./cherry.webp";
import chrysanthemum from "./chrysanthemum.webp";
import cosmos from "./cosmos.webp";
import daisy from "./daisy.webp";
import fieldMustard from "./field-mustard.webp";
import gentian from "./gentian.webp";
import hydrangea from "./hydrangea.webp";
import iris from "./iris.webp";
import leopardPlant from "./leopard-plant.webp";
import lily from "./lily.webp";
import lotus from "./lotus.webp";
import maple from "./maple.webp";
import morningGlory from "./morning-glory.webp";
import nandina from "./nandina.webp";
import narcissus from "./narcissus.webp";
import plum from "./plum.webp";
import safflower from "./safflower.webp";
import spiderLily from "./spider-lily.webp";
import sunflower from "./sunflower.webp";
import violet from "./violet.webp";
import willow from "./willow.webp";
import wintersweet from "./wintersweet.webp";
import wisteria from "./wisteria.webp";

export const FLOWER_IMAGES: Record<FlowerId, number> = {
  "balloon-flower": balloonFlower,
  camellia,
  cherry,
  chrysanthemum,
  cosmos,
  daisy,
  "field-mustard": fieldMustard,
  gentian,
  hydrangea,
  iris,
  "leopard-plant": leopardPlant,
  lily,
  lotus,
  maple,
  "morning-glory": morningGlory,
  nandina,
  narcissus,
  plum,
  safflower,
  "spider-lily": spiderLily,
  sunflower,
  violet,
  willow,
  wintersweet,
  wisteria,
};
