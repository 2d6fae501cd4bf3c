package replication

import "slices"

// mergeMutation returns the record that results from applying incoming at editTime. stored may be nil and is not modified.
func mergeMutation(stored *record, incoming *mutation, editTime int64) *record {
	if stored == nil || stored.isPurged || stored.defaultFieldTime == placeholderTime {
		return createRecord(incoming, editTime)
	}
	merged := stored.clone()
	for _, field := range incoming.changedFields {
		if isWinningEdit(editTime, stored.getFieldTime(field)) {
			merged.values[field] = incoming.values[field]
			merged.setFieldTime(field, editTime)
		}
	}
	merged.values["updatedAt"] = formatEditTime(merged.getLatestFieldTime())
	return merged
}

// createRecord takes the complete record. Fields outside changedFields get epochTime, so any edit of them wins later.
func createRecord(incoming *mutation, editTime int64) *record {
	created := &record{key: incoming.key, values: incoming.values, defaultFieldTime: editTime}
	for _, field := range entities[incoming.key.entity].mergedFields {
		if incoming.hasFieldList && !slices.Contains(incoming.changedFields, field) {
			created.setFieldTime(field, epochTime)
		}
	}
	created.values["updatedAt"] = formatEditTime(editTime)
	return created
}

// isWinningEdit lets the latest edit win, and the later arrival on a tie. A default record overwrites nothing.
func isWinningEdit(editTime, storedTime int64) bool {
	return editTime >= storedTime && editTime != epochTime
}
