-- A search is one condition on `words`, so the indexes move from the expressions to that column.
drop index users_search, driver_links_search, vehicles_search;
create index users_search on users using gin (words) with (gin_pending_list_limit = 256);
create index driver_links_search on driver_links using gin (words) with (gin_pending_list_limit = 256);
create index vehicles_search on vehicles using gin (words) with (gin_pending_list_limit = 256);

-- `purpose` alone now says whether a photo shows a license.
update uploads set purpose = 'license'
where purpose <> 'license'
  and id in (select front_image_ref from license_scans union select back_image_ref from license_scans);
