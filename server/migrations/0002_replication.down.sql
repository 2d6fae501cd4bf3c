DROP TABLE revisions, applied_actions, records, account_sequences, database_identity;
DROP FUNCTION delete_account_records;
