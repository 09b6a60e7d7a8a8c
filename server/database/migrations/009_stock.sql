create table products (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  sku text not null,
  stock_group_id uuid not null references stock_groups,
  quantity integer not null check (quantity >= 0),
  faulty_quantity integer not null
    check (faulty_quantity between 0 and quantity),
  serialized boolean not null,
  unique (stock_group_id, sku)
);
create index on products (sku);
call track_changes('products');

create table stock_units (
  id uuid primary key,
  updated_at timestamptz not null,
  product_id uuid not null references products,
  stock_group_id uuid not null references stock_groups,
  serial text not null,
  serial_key text not null,
  faulty boolean not null,
  removed_at timestamptz
);
create index on stock_units (product_id);
create index on stock_units (stock_group_id, removed_at);
create index on stock_units (serial_key);
call track_changes('stock_units');

create table loans (
  id uuid primary key,
  updated_at timestamptz not null,
  customer_id uuid not null references customers,
  product_id uuid not null references products,
  product_name text not null,
  sku text not null,
  serial text not null,
  serial_key text,
  state text not null check (state in ('loaned', 'returned')),
  faulty boolean not null,
  loaned_at timestamptz not null,
  returned_at timestamptz
);
create index on loans (customer_id);
create index on loans (serial_key);
call track_changes('loans');

create table stock_moves (
  id uuid primary key,
  updated_at timestamptz not null,
  product_id uuid not null references products,
  stock_group_id uuid not null references stock_groups,
  qty integer not null check (qty > 0),
  type text not null check (type in ('in', 'out', 'transfer', 'loan')),
  to_group_id uuid references stock_groups,
  from_group_id uuid references stock_groups,
  serial text,
  serial_key text,
  faulty boolean not null,
  ticket_id uuid references tickets,
  loan_id uuid references loans,
  note text not null,
  operator_id uuid not null references operators,
  at timestamptz not null
);
create index on stock_moves (product_id);
create index on stock_moves (serial_key);
create index on stock_moves (ticket_id);
create index on stock_moves (at, id);
call track_changes('stock_moves');

-- A serial is on hand in one stock group or lent to one customer, never both.
-- A unique index cannot span two tables, so triggers mirror them into this one.
create table serial_holders (
  -- The id of a stock unit or a loan.
  holder_id uuid not null,
  serial_key text not null,
  constraint one_holder_per_serial unique (serial_key)
    deferrable initially deferred
);

create function mirror_serial_holder() returns trigger language plpgsql as $$
declare
  is_held boolean;
begin
  if tg_table_name = 'loans' then
    is_held := new.state = 'loaned' and new.serial_key is not null;
  else
    is_held := new.removed_at is null;
  end if;
  if tg_op = 'UPDATE' then
    delete from serial_holders
    where serial_key = old.serial_key and holder_id = old.id;
  end if;
  if is_held then
    insert into serial_holders values (new.id, new.serial_key);
  end if;
  return null;
end $$;

create trigger mirror_serial_holder after insert or update on stock_units
  for each row execute function mirror_serial_holder();
create trigger mirror_serial_holder after insert or update on loans
  for each row execute function mirror_serial_holder();
