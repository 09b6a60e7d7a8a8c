-- Indexes with which an import finds the stored records that its file may name.

-- The SQL form of toLookupKey in server/imports/lookupKeys.ts.
create function to_lookup_key(value text) returns text
language sql immutable strict parallel safe
return regexp_replace(
  replace(replace(replace(replace(
    translate(
      lower(normalize(value, nfd) collate "C"),
      'øØđĐðÐłŁıẞÆŒÞ', 'ooddddllißæœþ'),
    'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'),
  '[^a-z1-9]+', '', 'g');

create index on customers (to_lookup_key(name));
create index on customers (to_lookup_key(document));
create index on services (to_lookup_key(pppoe_user));
create index on map_features (to_lookup_key(label)) where kind = 'cto';
create index on map_features using gist (point(lng, lat));

analyze customers, services, map_features;
