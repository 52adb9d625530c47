//go:build pins

package pins

import (
	_ "github.com/disintegration/imaging"
	_ "github.com/emersion/go-smtp"
	_ "github.com/fogleman/gg"
	_ "github.com/gorilla/websocket"
	_ "github.com/johannesboyne/gofakes3"
	_ "github.com/johannesboyne/gofakes3/backend/s3mem"
	_ "github.com/prometheus/client_golang/prometheus/promhttp"
	_ "github.com/russellhaering/goxmldsig"
	_ "github.com/wneessen/go-mail"
	_ "github.com/yeqown/go-qrcode/v2"
	_ "gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/memblob"
	_ "gocloud.dev/blob/s3blob"
	_ "golang.org/x/image/webp"
	_ "golang.org/x/sync/errgroup"
	_ "pgregory.net/rapid"
)
