/** What every car includes. */
export const COVERAGE = [
  {
    icon: "shield-checkmark-outline",
    title: "Limited warranty",
    text: "Covered repairs are on us.",
  },
  { icon: "construct-outline", title: "Routine maintenance", text: "Book a service from the app." },
  { icon: "help-buoy-outline", title: "24/7 roadside assistance", text: "One tap, day or night." },
];
