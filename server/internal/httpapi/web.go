package httpapi

import (
	"github.com/gin-gonic/gin"

	"sheaf/server/api"
)

// GetWebCapabilities implements GET /web/capabilities.
func (h *Handlers) GetWebCapabilities(c *gin.Context) {
	writeJSON(c, api.WebCapabilities{IsSearchConfigured: h.Web.IsSearchConfigured()}, nil)
}

// SearchWeb implements GET /web/search.
func (h *Handlers) SearchWeb(c *gin.Context, params api.SearchWebParams) {
	results, err := h.Web.Search(c.Request.Context(), params.Q)
	writeJSON(c, api.WebSearchResultList{Results: results}, err)
}

// GetWebArticle implements GET /web/article.
func (h *Handlers) GetWebArticle(c *gin.Context, params api.GetWebArticleParams) {
	article, err := h.Web.GetArticle(c.Request.Context(), params.URL)
	writeJSON(c, article, err)
}
