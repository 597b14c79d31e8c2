export { FulfillmentSheet as default } from "@/components/album/fulfillment-sheet";
