export { WallpaperScreen as default } from "@/components/wallpaper/wallpaper-screen";
