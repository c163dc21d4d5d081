create extension if not exists cube;

-- A place on the unit sphere. The straight line between two orders them as the great circle does.
create function on_sphere(lat float8, lon float8) returns cube
language sql immutable strict
return cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

-- A box that holds a circle, with room to spare: the earth's radius is above 6,300 km.
create function box_around(lat float8, lon float8, radius_km float8) returns cube
language sql immutable strict
return cube_enlarge(on_sphere(lat, lon), radius_km / 6300, 3);

create index on marketplaces using gist (on_sphere(lat, lon));
create index on marketplaces using gist (box_around(lat, lon, radius_km));
