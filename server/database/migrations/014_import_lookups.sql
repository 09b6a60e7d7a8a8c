-- Indexes with which an import finds the stored records that its file may name.

-- The SQL form of toLookupKey in server/imports/lookupKeys.ts.
-- ASCII text, the first case, needs no folding.
create function to_lookup_key(value text) returns text
language sql immutable parallel safe
return regexp_replace(
  lower(case
    when octet_length(value) = length(value) then value
    else replace(replace(replace(replace(
      translate(normalize(value, nfd), 'øØđĐðÐłŁıẞÆŒÞ', 'ooddddllißæœþ'),
      'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th')
  end collate "C"),
  '[^a-z1-9]+', '', 'g');

create index on customers (to_lookup_key(name) collate "C");
create index on customers (to_lookup_key(document) collate "C");
create index on services (to_lookup_key(pppoe_user) collate "C");
create index on map_features (to_lookup_key(label) collate "C")
  where kind = 'cto';
create index on map_features using gist (point(lng, lat));

analyze customers, services, map_features;
