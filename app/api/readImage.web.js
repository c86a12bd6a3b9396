export { readBlob as readImage } from "./client";
