import { turnPromotions } from "./schedule.js";

export const promotionJobs = [{ table: "promotions", column: "dueAt", run: turnPromotions }];
