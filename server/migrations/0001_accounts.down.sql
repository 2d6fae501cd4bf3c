DROP TABLE sign_in_codes, sessions, accounts;
DROP FUNCTION notify_session_deleted;
