alter table roadside_requests add accuracy_meters integer;
