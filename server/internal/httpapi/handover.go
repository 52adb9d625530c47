package httpapi

import (
	"bytes"
	"context"
	"io"
	"net/http"
)

// ExportSignerList implements GET /moderation/initiatives/{id}/signatures.csv.
func (h *Handlers) ExportSignerList(ctx context.Context, request ExportSignerListRequestObject) (ExportSignerListResponseObject, error) {
	list, err := h.Handover.OpenSignerList(ctx, getSession(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return signerListResponse(func(w io.Writer) {
		if err := list.Write(ctx, w); err != nil {
			h.abortDownload(ctx, err)
		}
	}), nil
}

// ExportCoverSheet implements GET /moderation/initiatives/{id}/cover-sheet.html.
func (h *Handlers) ExportCoverSheet(ctx context.Context, request ExportCoverSheetRequestObject) (ExportCoverSheetResponseObject, error) {
	page, err := h.Handover.RenderCoverSheet(ctx, getSession(ctx), request.ID, getPublicURL(ctx))
	if err != nil {
		return nil, err
	}
	return ExportCoverSheet200TextHTMLResponse{Body: bytes.NewReader(page), ContentLength: int64(len(page))}, nil
}

// signerListResponse streams the list without the goroutine and the pipe that the generated type would need.
type signerListResponse func(w io.Writer)

func (writeList signerListResponse) VisitExportSignerListResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", `attachment; filename="signatures.csv"`)
	writeList(w)
	return nil
}
