package httpapi

import (
	"cmp"
	"context"
	"io"

	"github.com/google/uuid"

	"rosini.lv/server/internal/news"
	"rosini.lv/server/internal/pagination"
	"rosini.lv/server/internal/refusal"
)

// NewsItemBody is the schema NewsItem.
type NewsItemBody struct {
	NewsSummary
	NewsContent
}

// ListNews implements GET /news.
func (h *Handlers) ListNews(ctx context.Context, request ListNewsRequestObject) (ListNewsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.News.ListItems(ctx, request.Params.InitiativeID, pageRequest)
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(summary news.Summary) NewsSummary { return convertNewsSummary(ctx, summary) })
	return ListNews200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetNewsItem implements GET /news/{id}.
func (h *Handlers) GetNewsItem(ctx context.Context, request GetNewsItemRequestObject) (GetNewsItemResponseObject, error) {
	item, err := h.News.GetItem(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetNewsItem200JSONResponse(convertNewsItem(ctx, item)), nil
}

// GetNewsImage implements GET /news/images/{id}.
func (h *Handlers) GetNewsImage(ctx context.Context, request GetNewsImageRequestObject) (GetNewsImageResponseObject, error) {
	reader, err := h.News.OpenImage(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetNewsImage200ImageJpegResponse{
		Body:          reader,
		ContentLength: reader.Size(),
		Headers:       GetNewsImage200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, nil
}

// PublishNewsItem implements POST /moderation/news.
func (h *Handlers) PublishNewsItem(ctx context.Context, request PublishNewsItemRequestObject) (PublishNewsItemResponseObject, error) {
	newsID := cmp.Or(getValue(request.Body.ID), uuid.New())
	item, err := h.News.PublishItem(ctx, getSession(ctx).UserID, convertNewsInput(newsID, request.Body))
	if err != nil {
		return nil, err
	}
	return PublishNewsItem201JSONResponse(convertNewsItem(ctx, item)), nil
}

// UpdateNewsItem implements PUT /moderation/news/{id}.
func (h *Handlers) UpdateNewsItem(ctx context.Context, request UpdateNewsItemRequestObject) (UpdateNewsItemResponseObject, error) {
	item, err := h.News.UpdateItem(ctx, convertNewsInput(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateNewsItem200JSONResponse(convertNewsItem(ctx, item)), nil
}

// DeleteNewsItem implements DELETE /moderation/news/{id}.
func (h *Handlers) DeleteNewsItem(ctx context.Context, request DeleteNewsItemRequestObject) (DeleteNewsItemResponseObject, error) {
	if err := h.News.DeleteItem(ctx, request.ID); err != nil {
		return nil, err
	}
	return DeleteNewsItem204Response{}, nil
}

// UploadNewsImage implements POST /moderation/news/images.
func (h *Handlers) UploadNewsImage(ctx context.Context, request UploadNewsImageRequestObject) (UploadNewsImageResponseObject, error) {
	part, err := request.Body.NextPart()
	if err != nil || part.FormName() != "image" {
		return nil, newMalformedField("image", refusal.FieldError{Code: "required"})
	}
	photo, err := io.ReadAll(part)
	if err != nil {
		return nil, convertValidationError(err)
	}
	imageID, err := h.News.StoreImage(ctx, photo)
	if err != nil {
		return nil, err
	}
	return UploadNewsImage201JSONResponse{ImageID: imageID, ImageURL: buildNewsImageURL(ctx, imageID)}, nil
}

func buildNewsImageURL(ctx context.Context, imageID uuid.UUID) string {
	return getPublicURL(ctx) + "/news/images/" + imageID.String()
}

func convertNewsInput(newsID uuid.UUID, body *NewsInput) news.Input {
	return news.Input{ID: newsID, Title: body.Title, Body: body.Body, ImageID: body.ImageID, InitiativeID: body.InitiativeID}
}

func convertNewsItem(ctx context.Context, item news.Item) NewsItem {
	return NewsItem{NewsSummary: convertNewsSummary(ctx, item.NewsSummary), NewsContent: NewsContent{Body: item.Body}}
}

func convertNewsSummary(ctx context.Context, summary news.Summary) NewsSummary {
	converted := NewsSummary{
		ID:              summary.ID,
		Title:           summary.Title,
		ImageID:         summary.ImageID,
		InitiativeID:    summary.InitiativeID,
		InitiativeTitle: summary.InitiativeTitle,
		InitiativeTopic: (*string)(summary.InitiativeTopic),
		PublishedAt:     summary.PublishedAt,
	}
	if summary.ImageID != nil {
		converted.ImageURL = new(buildNewsImageURL(ctx, *summary.ImageID))
	}
	return converted
}
