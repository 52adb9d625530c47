package apitest

// ConfirmEmail gives the client's user a confirmed address, and sends no confirmation e-mail.
func (s *Server) ConfirmEmail(client *Client, address string) {
	s.t.Helper()
	s.ExecuteSQL("UPDATE users SET email = $2, email_confirmed_at = $3 WHERE id = $1", client.UserID, address, s.Clock.Now())
}
