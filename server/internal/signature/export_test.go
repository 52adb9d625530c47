package signature

// CountQueuedSignatures returns the number of signatures that wait for a batch.
func (s *Service) CountQueuedSignatures() (queuedCount int) {
	s.writer.mutex.Lock()
	defer s.writer.mutex.Unlock()
	for _, queue := range s.writer.queues {
		queuedCount += len(queue)
	}
	return queuedCount
}
