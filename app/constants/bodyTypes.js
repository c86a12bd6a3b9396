import convertible from "../assets/body-types/convertible.webp";
import coupe from "../assets/body-types/coupe.webp";
import hatchback from "../assets/body-types/hatchback.webp";
import minivan from "../assets/body-types/minivan.webp";
import sedan from "../assets/body-types/sedan.webp";
import suv from "../assets/body-types/suv.webp";
import truck from "../assets/body-types/truck.webp";
import wagon from "../assets/body-types/wagon.webp";

export const BODY_LOOKS = {
  sedan: { label: "Sedan", picture: sedan },
  suv: { label: "SUV", picture: suv },
  hatchback: { label: "Hatchback", picture: hatchback },
  minivan: { label: "Minivan", picture: minivan },
  truck: { label: "Truck", picture: truck },
  coupe: { label: "Coupe", picture: coupe },
  wagon: { label: "Wagon", picture: wagon },
  convertible: { label: "Convertible", picture: convertible },
};
