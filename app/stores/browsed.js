import { create } from "zustand";
import { lastBrowseParams } from "./lastBrowse";

/** The market that Browse last showed. On the website it outlasts a visit to the partner's page. */
export const useBrowsed = create(() => ({ marketId: lastBrowseParams()?.market }));
