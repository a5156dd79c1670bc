create index on audit_entry (action, id);
