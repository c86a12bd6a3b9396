export const BODY_TYPES = ["sedan", "suv", "hatchback", "minivan", "truck", "coupe", "wagon"];

export const VEHICLE_STATUSES = ["available", "held", "subscribed", "in_service"];

export const vehicleName = ({ year, make, model }) => `${year} ${make} ${model}`;

export const formatMiles = (miles) => `${miles.toLocaleString("en-US")} mi`;
