package database

import (
	"context"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"rosini.lv/server/internal/pagination"
)

// InitiativeSort is a sort order of the initiative list.
type InitiativeSort string

// The sort orders.
const (
	SortTrending    InitiativeSort = "trending"
	SortNewest      InitiativeSort = "newest"
	SortMostSigned  InitiativeSort = "most_signed"
	SortClosingSoon InitiativeSort = "closing_soon"
)

// GetCursor returns the position of summary in this sort order.
func (sort InitiativeSort) GetCursor(summary InitiativeSummary) pagination.Cursor {
	switch sort {
	case SortNewest:
		return pagination.NewTimeCursor(summary.PublishedAt, summary.ID)
	case SortClosingSoon:
		return pagination.NewTimeCursor(summary.Deadline, summary.ID)
	case SortMostSigned:
		return pagination.Cursor{SortKey: int64(summary.SignatureCount), ID: summary.ID}
	default:
		return pagination.Cursor{SortKey: int64(summary.TrendingScore), ID: summary.ID}
	}
}

// InitiativeFilter selects published initiatives. A nil or empty field does not filter.
type InitiativeFilter struct {
	// SignableAt selects the initiatives that can be signed at that time.
	SignableAt     *time.Time
	Status         *InitiativeStatus
	TargetType     *TargetType
	MunicipalityID *int32
	Topic          *Topic
	Search         string
}

// ListInitiativeSummaries reads a page of the initiatives that match filter, never a removed one.
//
// This query is composed here and not by sqlc: one statement with optional conditions would get
// one plan for every combination of filters and sort order.
func (q *Queries) ListInitiativeSummaries(
	ctx context.Context, filter InitiativeFilter, sort InitiativeSort, page pagination.Request,
) ([]InitiativeSummary, error) {
	var query listQuery
	query.addFilter(filter)
	if page.Cursor != nil {
		query.addCursor(sort, *page.Cursor)
	}
	statement := "SELECT " + summaryColumns + " FROM initiative_summaries WHERE " + strings.Join(query.conditions, " AND ") +
		" ORDER BY " + orderClauses[sort] + " LIMIT " + strconv.Itoa(int(page.GetRowLimit()))

	arguments := query.arguments
	if filter.Search != "" {
		// A common word is fastest in the sort order's index, and a rare one in the search index.
		// This mode has PostgreSQL plan for the given words, where a prepared statement settles on one plan.
		arguments = append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)
	}
	rows, err := q.db.Query(ctx, statement, arguments...)
	if err != nil {
		return nil, err
	}
	return collectSummaries(rows, page.GetRowLimit())
}

const summaryColumns = `id, title, target_type, municipality_id, municipality_name, topic, status, threshold,
	signature_count, signature_count_bucket, trending_score, published_at, deadline, submitted_at`

// collectSummaries reads rows of summaryColumns. It scans the enums as strings, since their sql.Scanner allocates.
func collectSummaries(rows pgx.Rows, rowLimit int32) ([]InitiativeSummary, error) {
	summaries := make([]InitiativeSummary, 0, rowLimit)
	var row InitiativeSummary
	_, err := pgx.ForEachRow(rows, []any{
		&row.ID, &row.Title, (*string)(&row.TargetType), &row.MunicipalityID, &row.MunicipalityName,
		(*string)(&row.Topic), (*string)(&row.Status), &row.Threshold, &row.SignatureCount, &row.SignatureCountBucket,
		&row.TrendingScore, &row.PublishedAt, &row.Deadline, &row.SubmittedAt,
	}, func() error {
		summaries = append(summaries, row)
		return nil
	})
	return summaries, err
}

var orderClauses = map[InitiativeSort]string{
	SortTrending:    "trending_score DESC, id DESC",
	SortNewest:      "published_at DESC, id DESC",
	SortMostSigned:  "signature_count_bucket DESC, signature_count DESC, id DESC",
	SortClosingSoon: "deadline, id",
}

type listQuery struct {
	conditions []string
	arguments  []any
}

// addCondition appends condition, binding each ? in it to the next of arguments.
func (query *listQuery) addCondition(condition string, arguments ...any) {
	for _, argument := range arguments {
		query.arguments = append(query.arguments, argument)
		condition = strings.Replace(condition, "?", "$"+strconv.Itoa(len(query.arguments)), 1)
	}
	query.conditions = append(query.conditions, condition)
}

// addFilter and addCursor put a value in a subquery to hide it from the planner. PostgreSQL otherwise plans some
// combinations again for every request, which takes longer than running them. The status and the search stay
// visible, since a rare value needs another index than a common one.
func (query *listQuery) addFilter(filter InitiativeFilter) {
	query.addCondition("status <> 'removed'")
	if filter.SignableAt != nil {
		// PostgreSQL tests a range inside the sort order's index, but IN only after it has read the row.
		query.addCondition("status BETWEEN 'collecting' AND 'threshold_reached' AND deadline > (SELECT ?::timestamptz)", *filter.SignableAt)
	}
	if filter.Status != nil {
		query.addCondition("status = ?", *filter.Status)
	}
	if filter.TargetType != nil {
		query.addCondition("target_type = (SELECT ?::target_type)", *filter.TargetType)
	}
	if filter.MunicipalityID != nil {
		query.addCondition("municipality_id = (SELECT ?::integer)", *filter.MunicipalityID)
	}
	if filter.Topic != nil {
		query.addCondition("topic = (SELECT ?::topic)", *filter.Topic)
	}
	if filter.Search != "" {
		// Any prefix matches a title, for search as the user types. In the long texts, short prefixes are noise.
		query.addCondition(`id IN (
			SELECT initiative_id FROM initiative_search_documents
			WHERE title_stems @@ build_search_query(?, 1) OR text_stems @@ build_search_query(?, 5)
		)`, filter.Search, filter.Search)
	}
}

func (query *listQuery) addCursor(sort InitiativeSort, cursor pagination.Cursor) {
	switch sort {
	case SortTrending:
		query.addCondition("(trending_score, id) < ((SELECT ?::bigint), ?)", cursor.SortKey, cursor.ID)
	case SortNewest:
		query.addCondition("(published_at, id) < ((SELECT ?::timestamptz), ?)", cursor.GetTime(), cursor.ID)
	case SortMostSigned:
		query.addCondition("signature_count_bucket <= (SELECT get_count_bucket(?))", cursor.SortKey)
		query.addCondition("(signature_count, id) < ((SELECT ?::bigint), ?)", cursor.SortKey, cursor.ID)
	case SortClosingSoon:
		query.addCondition("(deadline, id) > ((SELECT ?::timestamptz), ?)", cursor.GetTime(), cursor.ID)
	}
}
