// How dealers' feeds spell our columns and values.

/** Other names of each column, the best first. Case, spaces and punctuation do not count. */
export const HEADERS = {
  vin: ["VIN number", "vehicle VIN", "vehicle identification number"],
  lot: ["lot name"],
  make: ["brand", "manufacturer", "vehicle make"],
  model: ["vehicle model", "model name"],
  trim: ["trim level", "vehicle trim", "series"],
  year: ["model year", "vehicle year"],
  mileage: [
    ...["miles", "odometer", "mileage.value", "odometer.value", "odometer reading", "odo"],
    ...["mileage mi", "mileage miles", "odometer mi", "odometer miles", "vehicle mileage"],
    ...["mileage km", "odometer km", "km", "kms", "kilometers", "kilometres"],
  ],
  mileage_unit: ["mileage units", "mileage uom", "odometer unit", "odometer units", "odometer uom"],
  body_type: ["body style", "body", "vehicle body", "body class", "standard body"],
  upfront: ["upfront USD", "upfront fee"],
  monthly: ["monthly USD", "monthly price"],
  driver_monthly: ["driver monthly USD", "driver price"],
  color: ["exterior color", "ext color", "colour", "exterior colour", "exterior", "color exterior"],
  transmission: ["transmission type", "trans", "transmission description"],
  drivetrain: ["drive type", "drive", "driveline", "drivetrain desc", "wheel drive"],
  fuel: ["fuel type"],
  mpg: ["combined MPG", "MPG combined"],
  range_miles: ["electric range", "EV range"],
  seats: ["passenger capacity", "seating capacity", "seating", "passengers"],
  plate: ["license plate", "plate number", "vehicle registration plate"],
};

/** "ImageList", "Photo Url List", "pics", "image[0].url", "Photo 2", "additional_image_link". */
export const PHOTO_HEADER =
  /^(additional|main|primary|vehicle|other)?(photo|image|img|pic|picture)s?\d*(url|link)?s?(list)?\d*$/;

export const KILOMETERS = /(?<![a-z])kms?(?![a-z])|kilom[eé]t/i;

/** The first pattern that fits a value wins, so "Sport Utility Truck" is a truck. */
export const VALUES = {
  body_type: {
    convertible: /convertible|cabrio|roadster|sp[iy]der/,
    truck:
      /truck|pick ?up|(crew|double|quad|king|access|mega|ext(ended)?|reg(ular)?|super) ?(cab|crew)/,
    suv: /\bsuv\b|utility|crossover|\bcuv\b/,
    minivan: /^(?!.*(cargo|full size)).*(mini ?van|\bvan\b|\bmpv\b)/,
    wagon: /wagon|estate/,
    hatchback: /hatch|liftback|\b[35] ?d(oo)?r car/,
    sedan: /sedan|saloon|\b4 ?d(oo)?r car/,
    coupe: /coupe|\b2 ?d(oo)?r car/,
  },
  mileage_unit: { mi: /^(mi|miles?)$/, km: KILOMETERS },
  transmission: { Automatic: /^(a|at|auto|automatic)$/, Manual: /^(m|mt|manual)$/ },
  drivetrain: {
    FWD: /^(fwd|front wheel( drive)?)$/,
    RWD: /^(rwd|rear wheel( drive)?)$/,
    AWD: /^(awd|all wheel( drive)?)$/,
    "4WD": /^(4wd|4x4|(four|4) wheel( drive)?)$/,
  },
};

/** What feeds put in an optional cell that has no value. */
export const NO_VALUE = /^(n\/?a|none|null|unknown|unspecified|other|-+|0)$/i;
