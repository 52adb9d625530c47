package httpapi

import (
	"context"
	"net/http"
)

// abortDownload closes the connection of a streamed response. Its status is already sent,
// and a truncated file must not look complete.
func (h *Handlers) abortDownload(ctx context.Context, err error) {
	h.Logger.WarnContext(ctx, "download was aborted", "error", err)
	panic(http.ErrAbortHandler)
}
