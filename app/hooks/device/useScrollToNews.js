import { useEffect, useRef } from "react";

/** A ref for a scroll view, which returns to its top whenever there is fresh `news` there. */
export default function useScrollToNews(news) {
  const page = useRef(null);
  useEffect(() => {
    if (news) page.current.scrollTo({ y: 0, animated: false });
  }, [news]);
  return page;
}
