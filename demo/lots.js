// Three pickup lots in each live market, as [name, address, latitude, longitude].
// The streets are real; the lots are not.
export const LOTS_BY_MARKET = {
  chicago: [
    ["West Loop", "1140 W Lake St, Chicago, IL", 41.8856, -87.6559],
    ["Logan Square", "2700 N Elston Ave, Chicago, IL", 41.9305, -87.6865],
    ["Midway", "5400 S Cicero Ave, Chicago, IL", 41.7958, -87.7432],
  ],
  dallas: [
    ["Design District", "1500 Market Center Blvd, Dallas, TX", 32.7937, -96.8225],
    ["Love Field", "3300 W Mockingbird Ln, Dallas, TX", 32.8343, -96.8401],
    ["Richardson", "400 N Central Expy, Richardson, TX", 32.9551, -96.7318],
  ],
  denver: [
    ["RiNo", "3400 Walnut St, Denver, CO", 39.7669, -104.9752],
    ["Cherry Creek", "700 S Colorado Blvd, Denver, CO", 39.7036, -104.9407],
    ["Lakewood", "7600 W Colfax Ave, Lakewood, CO", 39.7403, -105.0816],
  ],
  houston: [
    ["Midtown", "2800 Travis St, Houston, TX", 29.7441, -95.3771],
    ["Galleria", "5600 Richmond Ave, Houston, TX", 29.7315, -95.4752],
    ["The Heights", "2100 N Shepherd Dr, Houston, TX", 29.8045, -95.4101],
  ],
  "los-angeles": [
    ["Arts District", "700 S Alameda St, Los Angeles, CA", 34.0349, -118.2389],
    ["Culver City", "5700 Sepulveda Blvd, Culver City, CA", 33.9899, -118.3961],
    ["North Hollywood", "5300 Lankershim Blvd, North Hollywood, CA", 34.1669, -118.3757],
  ],
  nashville: [
    ["The Gulch", "900 Division St, Nashville, TN", 36.1503, -86.7812],
    ["East Nashville", "1000 Gallatin Ave, Nashville, TN", 36.1904, -86.7461],
    ["Donelson", "500 Donelson Pike, Nashville, TN", 36.1493, -86.6664],
  ],
  philadelphia: [
    ["Fishtown", "1400 Frankford Ave, Philadelphia, PA", 39.9722, -75.1349],
    ["University City", "4000 Market St, Philadelphia, PA", 39.9572, -75.2021],
    ["South Philly", "2000 W Oregon Ave, Philadelphia, PA", 39.9179, -75.1809],
  ],
  sacramento: [
    ["Midtown", "1900 S St, Sacramento, CA", 38.5674, -121.4857],
    ["Arden", "2000 Fulton Ave, Sacramento, CA", 38.6018, -121.4014],
    ["Natomas", "3600 Truxel Rd, Sacramento, CA", 38.6349, -121.5021],
  ],
  "san-diego": [
    ["North Park", "3000 El Cajon Blvd, San Diego, CA", 32.7553, -117.1299],
    ["Kearny Mesa", "4700 Convoy St, San Diego, CA", 32.8262, -117.1546],
    ["Chula Vista", "500 Broadway, Chula Vista, CA", 32.6291, -117.0893],
  ],
  "san-francisco-bay-area": [
    ["SoMa", "1100 Bryant St, San Francisco, CA", 37.7707, -122.4085],
    ["Oakland", "2900 Broadway, Oakland, CA", 37.8181, -122.2629],
    ["San Jose", "3300 Stevens Creek Blvd, San Jose, CA", 37.3231, -121.9554],
  ],
  seattle: [
    ["SoDo", "2900 4th Ave S, Seattle, WA", 47.5774, -122.3291],
    ["Northgate", "10700 Aurora Ave N, Seattle, WA", 47.7071, -122.3447],
    ["Bellevue", "13200 NE 20th St, Bellevue, WA", 47.6281, -122.1633],
  ],
  boston: [
    ["Allston", "200 Brighton Ave, Boston, MA", 42.3531, -71.1347],
    ["Somerville", "200 Mystic Ave, Somerville, MA", 42.3919, -71.0862],
    ["Dorchester", "1200 Dorchester Ave, Boston, MA", 42.3099, -71.0581],
  ],
  pittsburgh: [
    ["Strip District", "2700 Liberty Ave, Pittsburgh, PA", 40.4543, -79.9765],
    ["East Liberty", "5800 Baum Blvd, Pittsburgh, PA", 40.4598, -79.9291],
    ["South Hills", "2600 W Liberty Ave, Pittsburgh, PA", 40.4004, -80.0287],
  ],
  "san-antonio": [
    ["Pearl", "1900 Broadway, San Antonio, TX", 29.4432, -98.4765],
    ["Medical Center", "7800 Fredericksburg Rd, San Antonio, TX", 29.5101, -98.5657],
    ["Southside", "1100 SW Military Dr, San Antonio, TX", 29.3565, -98.5139],
  ],
};
