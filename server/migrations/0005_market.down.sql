DROP INDEX tracker_records;
DROP TABLE market_cache;
