import type { PictureId } from "@/data/pictures";

import celebration from "./celebration.webp";
import cooking from "./cooking.webp";
import family from "./family.webp";
import friends from "./friends.webp";
import garden from "./garden.webp";
import health from "./health.webp";
import home from "./home.webp";
import love from "./love.webp";
import music from "./music.webp";
import pet from "./pet.webp";
import rest from "./rest.webp";
import savings from "./savings.webp";
import sea from "./sea.webp";
import shop from "./shop.webp";
import study from "./study.webp";
import summit from "./summit.webp";
import travel from "./travel.webp";
import work from "./work.webp";

export const PICTURE_IMAGES: Record<PictureId, number> = {
  celebration,
  cooking,
  family,
  friends,
  garden,
  health,
  home,
  love,
  music,
  pet,
  rest,
  savings,
  sea,
  shop,
  study,
  summit,
  travel,
  work,
};
