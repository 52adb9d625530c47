package httpapi

import (
	"context"
	"net/http"
)

// RequestDataDeletion implements POST /me/deletion-request.
func (h *Handlers) RequestDataDeletion(ctx context.Context, _ RequestDataDeletionRequestObject) (RequestDataDeletionResponseObject, error) {
	session := getSession(ctx)
	user, err := h.Accounts.RequestDeletion(ctx, session.UserID)
	if err != nil {
		return nil, err
	}
	session.User = user
	return RequestDataDeletion200JSONResponse(convertUser(session)), nil
}

// CancelDataDeletion implements DELETE /me/deletion-request.
func (h *Handlers) CancelDataDeletion(ctx context.Context, _ CancelDataDeletionRequestObject) (CancelDataDeletionResponseObject, error) {
	session := getSession(ctx)
	user, err := h.Accounts.CancelDeletion(ctx, session.UserID)
	if err != nil {
		return nil, err
	}
	session.User = user
	return CancelDataDeletion200JSONResponse(convertUser(session)), nil
}

// ExportData implements GET /me/export.
func (h *Handlers) ExportData(ctx context.Context, _ ExportDataRequestObject) (ExportDataResponseObject, error) {
	document, err := h.Accounts.ExportData(ctx, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return dataExportResponse(document), nil
}

// dataExportResponse is written as it is: the generated response would remove the indentation.
type dataExportResponse []byte

func (document dataExportResponse) VisitExportDataResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Disposition", `attachment; filename="rosini-data.json"`)
	_, err := w.Write(document)
	return err
}
