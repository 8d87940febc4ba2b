import { createNativeAdapters } from "@/infrastructure/createNativeAdapters";
import { registerApp } from "@/registerApp";

registerApp(createNativeAdapters());
