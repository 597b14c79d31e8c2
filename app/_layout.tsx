import "@/globals.css";

export { ErrorScreen as ErrorBoundary } from "@/components/navigation/error-screen";
export { RootLayout as default } from "@/components/navigation/root-layout";

/** Puts the tabs under any screen that a link opens, so Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };
