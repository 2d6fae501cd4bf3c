// Package notify delivers account events to the subscribers on every instance, through PostgreSQL LISTEN/NOTIFY.
package notify

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// Subscription receives the events of one account. A signal is dropped while an earlier one is not yet received.
type Subscription struct {
	// RecordsChanged signals that another session changed the account's records after the given sequence number.
	RecordsChanged chan int64
	// SessionDeleted signals that one of the account's sessions, possibly the subscriber's, was deleted.
	SessionDeleted chan struct{}
	accountID      uuid.UUID
	sessionID      uuid.UUID
}

// Hub holds the subscriptions of this instance.
type Hub struct {
	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]*Subscription
	stopListener  func()
	done          chan struct{}
}

// Close stops listening and closes Done.
func (h *Hub) Close() {
	h.stopListener()
	<-h.done
}

// Done is closed when the hub has stopped listening.
func (h *Hub) Done() <-chan struct{} {
	return h.done
}

// Subscribe registers a subscriber, which must call Unsubscribe.
func (h *Hub) Subscribe(accountID, sessionID uuid.UUID) *Subscription {
	subscription := &Subscription{
		RecordsChanged: make(chan int64, 1),
		SessionDeleted: make(chan struct{}, 1),
		accountID:      accountID,
		sessionID:      sessionID,
	}
	// The session can have been deleted between its authentication and this call.
	sendSignal(subscription.SessionDeleted, struct{}{})

	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[accountID] = append(h.subscriptions[accountID], subscription)
	return subscription
}

// Unsubscribe removes subscription.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	accountID := subscription.accountID
	h.subscriptions[accountID] = slices.DeleteFunc(h.subscriptions[accountID], func(other *Subscription) bool { return other == subscription })
	if len(h.subscriptions[accountID]) == 0 {
		delete(h.subscriptions, accountID)
	}
}

func (h *Hub) dispatchEvent(channel string, event event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscription := range h.subscriptions[event.AccountID] {
		if channel == sessionDeletedChannel {
			sendSignal(subscription.SessionDeleted, struct{}{})
		} else if subscription.sessionID != event.SenderSessionID {
			sendSignal(subscription.RecordsChanged, event.AfterSequence)
		}
	}
}

func (h *Hub) signalAllSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			sendSignal(subscription.SessionDeleted, struct{}{})
			sendSignal(subscription.RecordsChanged, 0)
		}
	}
}

func sendSignal[Value any](signals chan<- Value, value Value) {
	select {
	case signals <- value:
	default:
	}
}
