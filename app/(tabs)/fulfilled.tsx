export { AlbumScreen as default } from "@/components/album/album-screen";
