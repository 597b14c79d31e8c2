export { SeasonsScreen as default } from "@/components/almanac/seasons-screen";
