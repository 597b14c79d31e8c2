import type { StickerId } from "@/data/decorations";

import bird from "./bird.webp";
import blossom from "./blossom.webp";
import cat from "./cat.webp";
import clover from "./clover.webp";
import crane from "./crane.webp";
import daruma from "./daruma.webp";
import fuji from "./fuji.webp";
import heart from "./heart.webp";
import key from "./key.webp";
import letter from "./letter.webp";
import moon from "./moon.webp";
import rainbow from "./rainbow.webp";
import star from "./star.webp";
import strawberry from "./strawberry.webp";
import sun from "./sun.webp";
import tea from "./tea.webp";

export const STICKER_IMAGES: Record<StickerId, number> = {
  bird,
  blossom,
  cat,
  clover,
  crane,
  daruma,
  fuji,
  heart,
  key,
  letter,
  moon,
  rainbow,
  star,
  strawberry,
  sun,
  tea,
};
