-- The signer list reads one user for each row, and this index is less than half the size of the table.
CREATE INDEX users_names_by_id ON users (id) INCLUDE (full_name, birth_date);
